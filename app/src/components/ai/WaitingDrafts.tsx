import {draftDetails} from '@deckbuilder/core/ai/edits';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {useOpenJobs} from '@/hooks/useAiJobs';

/** The AI builder's decks that have been neither saved nor discarded. */
export function WaitingDrafts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const jobs = useOpenJobs(['build']);
  if (jobs.length === 0) return null;
  return (
    <Panel flush>
      {jobs.map(
        ({id, request, status}) =>
          request.kind === 'build' && (
            <ListRow
              key={id}
              icon="creation"
              title={draftDetails(request).name}
              subtitle={t(`ai.build.waiting.${status}`)}
              onPress={() => navigation.navigate('AiBuild', {jobId: id})}
            />
          ),
      )}
    </Panel>
  );
}
