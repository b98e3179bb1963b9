import type { Role } from '@andante/contract/account';
import type { NoticeSubject } from '@andante/contract/notices';
import type { NavigationContainerRef } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;
type Navigator = Pick<NavigationContainerRef<Routes>, 'navigate'>;

/** Goes to the screen that a notice is about. */
export const openSubject = (
  navigation: Navigator,
  subject: NoticeSubject,
  role: Role,
): void => {
  const openTab = (tab: Routes['Tabs']) =>
    navigation.navigate('Tabs', tab, { pop: true });

  if (role === 'provider' && subject.kind === 'refill_update') {
    return navigation.navigate('RefillQueue');
  }
  if (role !== 'member') {
    return openTab({ screen: 'Staff' });
  }

  switch (subject.kind) {
    case 'visit_reminder':
    case 'visit_changed':
      return navigation.navigate('Visit', { visitId: subject.visitId });
    case 'summary_ready':
      return navigation.navigate('Summary', { visitId: subject.visitId });
    case 'opening':
      return navigation.navigate('Confirm', {
        serviceId: subject.serviceId,
        opening: subject.opening,
        state: subject.state,
        movingVisitId: subject.movingVisitId ?? undefined,
      });
    case 'chat_message':
    case 'refill_update':
      return openTab({ screen: 'Chat' });
    case 'action_item':
      return openTab({ screen: 'MyHealth', params: { section: 'plan' } });
  }
};
