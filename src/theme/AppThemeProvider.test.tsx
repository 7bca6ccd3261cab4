import { execFileSync } from 'node:child_process';

import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { act, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { updatePreferences } from '@/stores/preferences.store';

import { darkColors, redLightColors } from './tokens';

const GREEN_AND_BLUE_MASK = 0xffff;

// Unlike the other tests, these run class names through NativeWind's native runtime.
const stylesheet = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

const listGreenOrBlueStyles = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap((node) =>
      Object.entries(StyleSheet.flatten(node.props.style) ?? {}),
    )
    .filter(
      ([property, value]) =>
        /color$/i.test(property) && processColor(value) & GREEN_AND_BLUE_MASK,
    );

const switchToRedLight = async () => {
  act(() => updatePreferences({ redLight: true }));
  await advanceTime();
};

beforeEach(() => {
  setupAllComponents();
  registerCSS(stylesheet);
});

describe('AppThemeProvider', () => {
  it('starts with the dark palette', async () => {
    await renderApp('/settings');

    expect(listGreenOrBlueStyles()).toContainEqual([
      'backgroundColor',
      darkColors.surface,
    ]);
  });

  it.each(['/', '/telescope', '/plan', '/gallery', '/settings'])(
    'leaves no green or blue on %s in red light',
    async (url) => {
      await renderApp(url);

      await switchToRedLight();

      expect(listGreenOrBlueStyles()).toEqual([]);
    },
  );

  it('recolours a dialog that is open', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');

    await switchToRedLight();

    expect(screen.getByLabelText('Sign out?')).toHaveStyle({
      backgroundColor: redLightColors.surface,
    });
  });
});
