import { Text } from 'react-native';

export default function DashboardRoute() {
  return <Text>Dashboard</Text>;
}
