import { ListItem, type ListItemProps } from '@/components/lists/ListItem';

export function SheetAction(props: ListItemProps) {
  return <ListItem hasPadding={false} minHeight={props.description ? 60 : 52} {...props} />;
}
