import type { ReactElement } from 'react';
import { Image } from 'react-native';
import iconSource from '../../../assets/appIcon.png';

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={iconSource}
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}
