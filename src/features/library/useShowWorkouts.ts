import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above the tabs and shows the saved workouts. */
export function useShowWorkouts(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'Library', params: { list: 'workouts' } }, { pop: true });
}
