export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const DESKTOP = { width: 1440, height: 900 };

export const DEFAULT_VARIANT = { language: 'en', theme: 'light', viewport: PHONE, textScale: 1 };

/** Return a variant for each theme, language and viewport. The theme changes least often. */
export function combineVariants(viewports) {
  return ['light', 'dark'].flatMap((theme) =>
    ['en', 'ru'].flatMap((language) =>
      viewports.map((viewport) => ({ ...DEFAULT_VARIANT, theme, language, viewport }))
    )
  );
}

export function formatVariant({ language, theme, viewport, textScale }) {
  const scaleSuffix = textScale === 1 ? '' : `-text-${textScale * 100}`;
  return `${language}-${theme}-${viewport.width}x${viewport.height}${scaleSuffix}`;
}
