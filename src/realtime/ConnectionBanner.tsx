import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../components/Banner';
import { OfflineBanner } from '../components/OfflineBanner';
import { useAppSelector } from '../state/hooks';
import { selectHasStorageFailed, selectIsOffline, selectIsSubscribed } from './connectionSlice';

/** A routine reconnection, such as after a token expires, ends before the banner shows. */
const RECONNECTING_GRACE_MS = 1500;

interface ConnectionBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function ConnectionBanner({ style }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const isReconnecting = useIsReconnecting();
  if (hasStorageFailed) {
    return (
      <Banner icon={HardDrive} style={style} text={t('connection.storageFull')} tone="danger" />
    );
  }
  if (isOffline) {
    return <OfflineBanner style={style} text={t('connection.offline')} />;
  }
  if (isReconnecting) {
    return (
      <Banner icon={RefreshCw} style={style} text={t('connection.reconnecting')} tone="accent" />
    );
  }
  return null;
}

function useIsReconnecting(): boolean {
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const [hasGraceElapsed, setHasGraceElapsed] = useState(false);
  useEffect(() => {
    if (isSubscribed) {
      setHasGraceElapsed(false);
      return;
    }
    const timer = setTimeout(() => setHasGraceElapsed(true), RECONNECTING_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isSubscribed]);
  return !isSubscribed && hasGraceElapsed;
}
