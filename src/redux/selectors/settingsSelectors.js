export const selectSettings = state => state.settings;

export const selectWeekStart = state => state.settings.weekStart;
