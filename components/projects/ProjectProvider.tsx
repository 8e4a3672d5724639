import { useCallback } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FailureScreen } from '@/components/app/FailureScreen';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { Screen } from '@/components/ui/screen/Screen';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDatabase } from '@/hooks/useDatabase';
import { ProjectStoreContext } from '@/hooks/useProject';
import { openProjectStore } from '@/lib/db/liveStores';
import { joinDetails } from '@/lib/text/phrases';

/** Loads a whole project once, so that the screens inside it read their rows synchronously. */
export function ProjectProvider({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}): ReactElement {
  const { repository, globalStore } = useDatabase();
  const store = useAsyncValue(
    useCallback(
      (signal) => openProjectStore(repository, projectId, signal),
      [repository, projectId],
    ),
  );

  if (store.status === 'failed') {
    return (
      <FailureScreen
        title="This project could not be opened"
        message="Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: store.retry }}
      />
    );
  }
  if (store.status === 'ready') {
    return store.value ? (
      <ProjectStoreContext value={store.value}>{children}</ProjectStoreContext>
    ) : (
      <NotFoundScreen />
    );
  }

  const project = globalStore.getState().projects.find(({ id }) => id === projectId);
  if (!project) return <NotFoundScreen />;
  return (
    <Screen title={project.name} subtitle={joinDetails(project.client, project.jobNo)}>
      <DelayedSpinner />
    </Screen>
  );
}
