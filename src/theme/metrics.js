export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADIUS = {
  input: 8,
  control: 10,
  card: 14,
  dialog: 16,
  header: 18,
  sheet: 20,
  pill: 999,
};

export const SIZES = {touchTarget: 44, control: 52, row: 58, tabBar: 58};

export const ANIMATION_MS = 200;
