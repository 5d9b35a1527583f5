import { Image } from 'react-native';

const LOGO_SIZE = 84;

export function AppLogo() {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/logo.png')}
      style={{ borderRadius: LOGO_SIZE * 0.26, height: LOGO_SIZE, width: LOGO_SIZE }}
    />
  );
}
