import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** The mark of a selectable row. The row supplies the checkbox role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size="lg" color="primary" />
  ) : (
    <Icon name="ellipse-outline" size="lg" color="inputBorder" />
  );
}
