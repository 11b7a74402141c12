import { useLocalSearchParams, useRouter } from 'expo-router';
import { siteIdSchema } from '../../rules/schemas.js';
import { useGoBack } from '../api/screens/navigation.js';
import { useReportForm } from '../api/screens/post.js';
import { useUnits } from '../api/settings.js';
import { PostSheet } from '../components/reports/PostSheet.js';
import { Crash } from '../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

const screenOf = ({ gauge, area }) =>
  gauge ? `/gauge/${gauge.siteId}` : { pathname: '/area', params: area };

export default function PostRoute() {
  const siteId = siteIdSchema.safeParse(useLocalSearchParams().siteId).data ?? null;
  const router = useRouter();
  const goBack = useGoBack(siteId ? `/gauge/${siteId}` : '/');

  // A report that belongs elsewhere would be missing from the gauge behind this sheet, so the user follows it.
  function onPosted(subject) {
    if (siteId && subject.gauge?.siteId !== siteId) router.replace(screenOf(subject));
    else goBack();
  }

  const form = useReportForm(siteId, { onPosted, onKept: goBack });
  return <PostSheet form={form} units={useUnits()} onClose={goBack} />;
}
