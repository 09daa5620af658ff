import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  title: string;
  description: string;
}

/** Replaces content that is not cached while the phone is offline. */
export function OfflineState({ title, description }: OfflineStateProps) {
  return <EmptyState description={description} icon={WifiOff} title={title} tone="warning" />;
}
