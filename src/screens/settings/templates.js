/**
 * The editable templates by setting name, with the values that their preview
 * shows.
 */
export const TEMPLATES = {
  surveyTemplate: {
    title: 'Survey message',
    previewValues: {customer: 'Dana Whitfield', date: 'Jan 8'},
  },
  wifiTemplate: {
    title: 'Wi-Fi message',
    previewValues: {ssid: 'Whitfield Home', password: 'maple-river-2291'},
  },
};
