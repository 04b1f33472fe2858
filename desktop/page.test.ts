import { darkColors, lightColors } from '../src/component/theme/colors';
import { fonts } from '../src/component/theme/metrics';
import { readProjectFile } from '../test/native/projectFiles';

const stylesheet = readProjectFile('desktop/page.css');

test.each(['background', 'border', 'text', 'accent'])("--%s has the theme's light and dark value", name => {
  const values = stylesheet.match(new RegExp(`(?<=--${name}: )#\\w+`, 'g'));
  expect(values.map(value => value.toUpperCase())).toEqual([lightColors[name], darkColors[name]]);
});

test.each(Object.values(fonts))('declares the font family %s', family => {
  expect(stylesheet).toContain(`font-family: ${family};\n  src: url('../assets/fonts/${family}.ttf');`);
});
