/** The filled icon of each type of space. Each has an `-outline` variant. */
export const SPACE_TYPE_ICONS = {
  open: 'sunny',
  covered: 'umbrella',
  underground: 'layers',
  garage: 'home',
} as const;
