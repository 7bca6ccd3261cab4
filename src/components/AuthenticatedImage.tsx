import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useMediaSource } from '@/hooks/use-media-source';
import { useServices } from '@/services/services-context';
import { useConnectionStore } from '@/stores/connection.store';
import { mergeClasses } from '@/theme/merge-classes';
import { useIsRedLight } from '@/theme/use-colors';

import { Icon } from './Icon';
import { RedLightFilter } from './RedLightFilter';

const styles = StyleSheet.create({ picture: { isolation: 'isolate' } });

interface Props
  extends
    ViewProps,
    Pick<
      ImageProps,
      'allowDownscaling' | 'contentFit' | 'onLoad' | 'recyclingKey'
    > {
  /** A media URL as the API returns it; null shows the placeholder icon. */
  url: string | null;
  /** A smaller picture that shows until `url` has loaded. */
  placeholderUrl?: string | null;
  onError?: () => void;
}

/** A picture from the server. Its children are drawn over it, unfiltered. */
export const AuthenticatedImage = ({
  url,
  placeholderUrl = null,
  contentFit = 'cover',
  allowDownscaling,
  onLoad,
  onError,
  recyclingKey,
  accessibilityLabel,
  className,
  children,
  ...viewProps
}: Props) => {
  const { sessionService } = useServices();
  const isRedLight = useIsRedLight();
  const source = useMediaSource(url);
  const placeholderSource = useMediaSource(placeholderUrl);
  const connectionCount = useConnectionStore((state) => state.connectionCount);

  // A failed picture loads again once its source or the connection has changed.
  const [failure, setFailure] = useState<{
    source: unknown;
    connectionCount: number;
  }>();
  const hasFailed =
    failure?.source === source && failure?.connectionCount === connectionCount;
  const isAvailable = source !== null && !hasFailed;
  const imageProps = {
    contentFit,
    recyclingKey,
    cachePolicy: 'memory-disk',
    style: StyleSheet.absoluteFill,
  } as const;

  const handleError = () => {
    setFailure({ source, connectionCount });
    onError?.();
    // Image requests bypass the HTTP client, and with it the refresh on 401.
    void sessionService.refreshExpiredTokens();
  };

  return (
    <View
      className={mergeClasses('overflow-hidden bg-inset', className)}
      {...viewProps}
    >
      <View
        className="absolute inset-0 items-center justify-center bg-inset"
        style={styles.picture}
      >
        {!isAvailable && !placeholderSource && (
          <Icon
            name={hasFailed ? 'image-off-outline' : 'star-four-points'}
            color="borderStrong"
          />
        )}
        {placeholderSource && (
          <Image
            {...imageProps}
            source={placeholderSource}
            accessibilityLabel=""
          />
        )}
        {isAvailable && (
          <Image
            {...imageProps}
            source={source}
            accessible={Boolean(accessibilityLabel)}
            accessibilityLabel={accessibilityLabel ?? ''}
            allowDownscaling={allowDownscaling}
            onLoad={onLoad}
            onError={handleError}
          />
        )}
        {isRedLight && <RedLightFilter />}
      </View>
      {children}
    </View>
  );
};
