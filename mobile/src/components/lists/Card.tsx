import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

interface CardProps {
  /** When set, a divider with this leading inset separates the children. */
  dividerInset?: number;
  className?: string;
  children: ReactNode;
}

function insertDividers(children: ReactNode, inset: number): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider bold style={{ marginLeft: inset }} />}
        {child}
      </Fragment>
    ));
}

export function Card({ dividerInset, className = '', children }: CardProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-separatorLine bg-backgroundElevated ${className}`}
    >
      {dividerInset === undefined ? children : insertDividers(children, dividerInset)}
    </View>
  );
}
