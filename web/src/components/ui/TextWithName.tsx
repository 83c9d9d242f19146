import { RichText } from './RichText';
import { UserText } from './UserText';

/** The interpolation values that turn a text's `{{name}}` into the tag of `TextWithName`. */
export const NAME_TAG = { name: '<name/>' };

/** A translated sentence around a user-written name. `markup` is `t(key, NAME_TAG)`. */
export function TextWithName({ markup, name }: { markup: string; name: string }) {
  return <RichText markup={markup} components={{ name: <UserText>{name}</UserText> }} />;
}
