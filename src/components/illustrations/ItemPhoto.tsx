import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {selectIsOffline} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useRuntime} from '../../hooks/useRuntime';
import {getPhotoUrl} from '../../services/photosApi';

interface ItemPhotoProps {
  photoKey: string;
  size: number;
  /** Shown while the photo loads and if it fails to. */
  fallback: ReactNode;
}

export function ItemPhoto({photoKey, size, fallback}: ItemPhotoProps) {
  const uri = getPhotoUrl(useRuntime().api, photoKey);
  const isOffline = useAppSelector(selectIsOffline);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const markLoaded = useCallback(() => setLoadedUri(uri), [uri]);
  const markFailed = useCallback(() => {
    setLoadedUri(null);
    setFailedUri(uri);
  }, [uri]);

  // Remounts a failed Image when the connection changes, which repeats its request.
  useEffect(() => setFailedUri(null), [isOffline]);

  return (
    <View aria-hidden style={{width: size, height: size}}>
      {loadedUri !== uri && fallback}
      {failedUri !== uri && (
        <Image
          accessibilityIgnoresInvertColors
          source={{uri}}
          onLoad={markLoaded}
          onError={markFailed}
          style={[StyleSheet.absoluteFill, {borderRadius: size * 0.2}]}
        />
      )}
    </View>
  );
}
