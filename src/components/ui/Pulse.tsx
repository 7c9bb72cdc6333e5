import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

export function Pulse({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 1000, useNativeDriver: true });
    const loop = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    loop.start();
    return () => loop.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} />;
}
