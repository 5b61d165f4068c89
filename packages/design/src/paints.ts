import { StyleSheet, type TextStyle } from 'react-native';

import { useScheme } from './theme-provider';
import { palettes, type ColorName, type Palette } from './themes';

function toPaints(palette: Palette) {
  function stylesFor(property: keyof TextStyle) {
    const styles = Object.entries(palette).map(([name, value]) => [name, { [property]: value }]);
    return StyleSheet.create(Object.fromEntries(styles) as Record<ColorName, TextStyle>);
  }
  return {
    ink: stylesFor('color'),
    fill: stylesFor('backgroundColor'),
    edge: stylesFor('borderColor'),
    focusRing: stylesFor('outlineColor').accent,
  };
}

const paints = { dark: toPaints(palettes.dark), light: toPaints(palettes.light) };

/** The theme's colours as ready-made styles, which draw faster than ones built in each render. */
export const usePaints = () => paints[useScheme()];
