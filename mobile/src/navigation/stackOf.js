import { createNativeStackNavigator } from '@react-navigation/native-stack';

/**
 * A native stack of these screens, by name. The first is its root. Each is given by a function,
 * so that its code runs when it is first opened.
 */
export function stackOf(screens) {
  const Stack = createNativeStackNavigator();
  return function StackOfScreens() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    );
  };
}
