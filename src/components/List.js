import { FlashList } from '@shopify/flash-list';

// FlashList would otherwise keep its scroll position and hide items that arrive at the top.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A recycling list for live data, whose newest items come first. */
export function List(listProps) {
  return <FlashList maintainVisibleContentPosition={NO_SCROLL_ANCHOR} {...listProps} />;
}
