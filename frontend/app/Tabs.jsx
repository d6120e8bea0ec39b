import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Frame from "@/components/shared/Frame";
import Icon from "@/components/shared/Icon";
import { colors, size, space, type } from "@/constants/theme";
import DiscoverScreen from "./DiscoverScreen";
import MyRidesScreen from "./MyRidesScreen";
import ProfileScreen from "./ProfileScreen";

const Tab = createBottomTabNavigator();

const tab = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
});

export default function Tabs() {
  const insets = useSafeAreaInsets();
  return (
    <Frame>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.deep,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: styles.label,
          tabBarStyle: [styles.bar, { height: size.tabBar + insets.bottom }],
        }}
      >
        <Tab.Screen
          name="Discover"
          component={DiscoverScreen}
          options={tab("Discover", "compass-outline")}
        />
        <Tab.Screen
          name="MyRides"
          component={MyRidesScreen}
          options={tab("My rides", "calendar-outline")}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={tab("Profile", "person-outline")}
        />
      </Tab.Navigator>
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xxs },
  label: {
    fontFamily: "System",
    fontSize: type.caption.fontSize,
    lineHeight: type.caption.lineHeight,
    fontWeight: "600",
  },
});
