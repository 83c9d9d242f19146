import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import illustrationImage from '../../../assets/sign-in-illustration.png';

const ASPECT_RATIO = 390 / 460;
const MIN_VISIBLE_FRACTION = 0.365;
/** Large enough that the illustration takes free height before its sibling does. */
const FLEX_GROW = 1000;

/** Takes the height that the text below leaves, and is cropped from the top. */
export function SignInIllustration() {
  const { width } = useWindowDimensions();
  const height = width / ASPECT_RATIO;
  const minHeight = useSafeAreaInsets().top + height * MIN_VISIBLE_FRACTION;

  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ flexBasis: minHeight, flexGrow: FLEX_GROW, maxHeight: height }}
    >
      <Image
        source={illustrationImage}
        style={{ position: 'absolute', bottom: 0, width, height }}
      />
    </View>
  );
}
