import { useNavigation } from '@react-navigation/native';

/** Goes back to the tabs from any depth, and opens one. */
export const useOpenTab = () => {
  const navigation = useNavigation();

  return (tab: ReactNavigation.RootParamList['Tabs']) =>
    navigation.navigate('Tabs', tab, { pop: true });
};

/** Every "message your coordinator". `startWith` begins the message for the member to finish. */
export const useOpenChat = () => {
  const openTab = useOpenTab();

  return (startWith?: string) =>
    openTab({ screen: 'Chat', params: { startWith } });
};
