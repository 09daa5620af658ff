import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineRow } from './timelineRows';

const END_THRESHOLD_POINTS = 60;

interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  /** Whether the newest message is in view, and the list follows new ones. */
  isAtEnd: boolean;
  positionOptions: { startRenderingFromBottom: boolean };
  followEnd: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleSizeChange: () => void;
  handleLoad: (rowCount: number) => void;
}

interface TimelineScrollOptions {
  /** True while the rows stop before the newest message. */
  isDetached: boolean;
  startsAtEnd: boolean;
}

/** Keeps the list at its end as rows arrive or the keyboard opens, until the agent scrolls up. */
export function useTimelineScroll({
  isDetached,
  startsAtEnd,
}: TimelineScrollOptions): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [isFollowing, setIsFollowing] = useState(startsAtEnd);
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });
  const isAtEnd = isFollowing && !isDetached;
  // For 100 ms after its first layout, FlashList scrolls to its initial position on every render.
  // That would undo an immediate scroll by the agent, so the option is off once they leave the end.
  const positionOptions = useMemo(
    () => ({ startRenderingFromBottom: isFollowing || !startsAtEnd }),
    [isFollowing, startsAtEnd]
  );

  function scrollToEnd(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    if (isAtEnd) {
      scrollToEnd();
    }
  }, [isAtEnd]);

  return {
    listRef,
    isAtEnd,
    positionOptions,
    followEnd: () => setIsFollowing(true),
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const previous = previousScroll.current;
      previousScroll.current = { offset: contentOffset.y, contentHeight: contentSize.height };
      if (contentSize.height - layoutMeasurement.height - contentOffset.y <= END_THRESHOLD_POINTS) {
        setIsFollowing(!isDetached);
      } else if (
        contentOffset.y <
        previous.offset - Math.max(0, previous.contentHeight - contentSize.height)
      ) {
        // Rows that are added or measured also move the end, but only the agent scrolls upwards.
        setIsFollowing(false);
      }
    },
    handleLoad(rowCount) {
      // A list that starts at a message and already shows its last row never reports a scroll.
      const list = listRef.current;
      if (!startsAtEnd && !isDetached && list?.computeVisibleIndices().endIndex === rowCount - 1) {
        setIsFollowing(true);
      }
    },
    handleSizeChange() {
      if (isAtEnd) {
        scrollToEnd();
      }
    },
  };
}
