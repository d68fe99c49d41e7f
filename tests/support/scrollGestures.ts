import { act, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';

type Element = typeof screen.root;

/** Screens lower in the stack stay mounted, but are hidden from accessibility. */
function findVisibleElement(...propNames: string[]): Promise<Element> {
  return waitFor(() => {
    const element = screen.UNSAFE_root.findAll(
      candidate =>
        propNames.every(name => candidate.props[name]) && !isHiddenFromAccessibility(candidate),
    ).at(-1);
    if (!element) throw new Error(`No visible element has the props ${propNames.join(', ')}`);
    return element;
  });
}

export async function pullToRefresh(): Promise<void> {
  const scrollView = await findVisibleElement('refreshControl');
  await act(async () => {
    scrollView.props.refreshControl.props.onRefresh();
  });
}

/**
 * Scrolls the visible paged list to the end of its loaded rows, which renders the last of them and
 * requests the next page. Under Jest, FlashList lays out 100-point rows in a 900-point viewport.
 */
export async function scrollToListEnd(): Promise<void> {
  const list = await findVisibleElement('data', 'onEndReached');
  const [scrollView] = list.findAll(({ type }) => String(type) === 'RCTScrollView');
  const contentSize = { width: 400, height: list.props.data.length * 100 };
  const layoutMeasurement = { width: 400, height: 900 };
  const contentOffset = { x: 0, y: Math.max(0, contentSize.height - layoutMeasurement.height) };
  await act(async () => {
    scrollView!.props.onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } });
  });
}
