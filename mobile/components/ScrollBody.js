import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { useScreenContentStyle } from './Screen';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for the error text below the focused field.
const FIELD_CLEARANCE = 64;

function revealFocusedField(scrollView, viewport) {
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (left, top, width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_CLEARANCE - viewport.height);
      if (minOffset > viewport.offset) scrollView.scrollTo({ y: minOffset });
    },
  );
}

/** A Screen's scrolling body. It keeps the focused field in view when the keyboard opens. */
export function ScrollBody({ onRefresh, children }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scrollViewRef.current, viewportRef.current),
    );
    return () => subscription.remove();
  }, []);

  function handleResize() {
    if (Keyboard.isVisible()) revealFocusedField(scrollViewRef.current, viewportRef.current);
  }

  // On Android the body shrinks only after keyboardDidShow.
  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    handleResize();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={useScreenContentStyle()}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={handleResize}
      scrollEventThrottle={50}
    >
      {children}
    </ScrollView>
  );
}
