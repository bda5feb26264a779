import {useEffect, useState, type FC} from 'react';
import {View} from 'react-native';

const BLOCKING_DURATION_MS = 300;

/** Absorbs touches briefly after it mounts, so that the second tap of a double tap does not reach a new screen. */
export const TouchBlocker: FC = () => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), BLOCKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isBlocking && <View testID="touch-blocker" collapsable={false} className="absolute inset-0" />;
};
