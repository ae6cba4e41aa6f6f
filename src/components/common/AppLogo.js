import { Image } from 'react-native';

import logoSource from '../../../assets/icon.png';

export default function AppLogo({ size }) {
  return (
    <Image
      aria-hidden
      source={logoSource}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
