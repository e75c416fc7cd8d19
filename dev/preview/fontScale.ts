import { Dimensions } from 'react-native';

// A browser always reports a font scale of 1. The screenshots set another through this attribute.
// This listener must be the first, so that the app's listeners see the changed value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});
