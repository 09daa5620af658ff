import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

interface OfflineBannerProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ text, style }: OfflineBannerProps) {
  return <Banner icon={WifiOff} style={style} text={text} tone="warning" />;
}
