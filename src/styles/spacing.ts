export const GUTTER = 16;
export const SHEET_GUTTER = 20;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 50;

export const radii = {
  checkbox: 7,
  control: 12,
  callControl: 16,
  card: 18,
  sheet: 26,
  full: 999,
};

/** The shape of dates, categories and moods. */
export const arch = (width: number) => ({
  borderTopLeftRadius: width / 2,
  borderTopRightRadius: width / 2,
  borderBottomLeftRadius: radii.control,
  borderBottomRightRadius: radii.control,
});
