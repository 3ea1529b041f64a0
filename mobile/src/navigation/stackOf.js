import { createNativeStackNavigator } from '@react-navigation/native-stack';

/** A native stack of these screens, by name. The first is its root. */
export function stackOf(screens) {
  const Stack = createNativeStackNavigator();
  return function StackOfScreens() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}
