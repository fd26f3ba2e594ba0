import ALL_ICONS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import ICONS from '../assets/icons.json';

test("each icon has the code that the library's font gives it", () => {
  expect(ALL_ICONS).toMatchObject(ICONS);
});
