import { useRouter } from 'expo-router';
import { Screen } from '../components/ui/Screen.js';
import { StateView } from '../components/ui/StateView.js';

export default function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen>
      <StateView
        icon="trail-sign-outline"
        title="That link leads nowhere"
        message="Search the map for your river instead."
        action={{ title: 'Open the map', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
