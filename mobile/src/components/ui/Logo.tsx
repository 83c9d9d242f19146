import { Image } from 'react-native';

import logoImage from '../../../assets/logo.png';

export function Logo({ size }: { size: number }) {
  return <Image source={logoImage} style={{ width: size, height: size }} />;
}
