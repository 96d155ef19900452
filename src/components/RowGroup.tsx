import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
