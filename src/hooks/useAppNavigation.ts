import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';

import type { StackParamList } from '@/constants/routes';

export function useAppNavigation(): NavigationProp<StackParamList> {
  return useNavigation<NavigationProp<StackParamList>>();
}
