// Metro inlines requires, so calling one of these functions evaluates the module behind its identifier.
import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Carousel } from 'react-native-reanimated-carousel';
import ReorderableList from 'react-native-reorderable-list';

import { contentSchema } from '@/src/features/accidents/domain/Report';

export const TRAFFIC_STOP_MODULES = [() => Carousel, () => Gesture, () => GestureDetector, () => Image];

export const FORM_MODULES = [
  () => useForm,
  () => contentSchema,
  () => TextInput,
  () => KeyboardAwareScrollView,
  () => ReorderableList,
];
