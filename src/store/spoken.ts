import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { speak } from '@/lib/platform/screen-reader';

/** Has a screen reader say `sentence` each time the topic changes on the screen in front, and not in between. */
export function useSpoken(topic: string | undefined, sentence: string | undefined): void {
  const focused = useIsFocused();
  const lastTopic = useRef(topic);
  useEffect(() => {
    if (topic !== lastTopic.current && focused && sentence) speak(sentence);
    lastTopic.current = topic;
  }, [topic, sentence, focused]);
}
