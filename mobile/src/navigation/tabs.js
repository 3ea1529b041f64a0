import AlertsScreen from '../screens/alerts/AlertsScreen';
import ExpectedArrivalFormScreen from '../screens/arrivals/ExpectedArrivalFormScreen';
import ExpectedArrivalsScreen from '../screens/arrivals/ExpectedArrivalsScreen';
import OnMyWayScreen from '../screens/arrivals/OnMyWayScreen';
import AskScreen from '../screens/ask/AskScreen';
import GarageScreen from '../screens/garage/GarageScreen';
import VehicleFormScreen from '../screens/garage/VehicleFormScreen';
import GroupMapScreen from '../screens/groups/GroupMapScreen';
import GroupsScreen from '../screens/groups/GroupsScreen';
import InviteScreen from '../screens/groups/InviteScreen';
import JoinScreen from '../screens/groups/JoinScreen';
import MembersScreen from '../screens/groups/MembersScreen';
import NewGroupScreen from '../screens/groups/NewGroupScreen';
import IssueScreen from '../screens/health/IssueScreen';
import PairDeviceScreen from '../screens/health/PairDeviceScreen';
import ScanResultScreen from '../screens/health/ScanResultScreen';
import VehicleDetailScreen from '../screens/health/VehicleDetailScreen';
import AlertDeliveryScreen from '../screens/settings/AlertDeliveryScreen';
import LocationAccessScreen from '../screens/settings/LocationAccessScreen';
import NotificationsScreen from '../screens/settings/NotificationsScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StandInScreen from '../screens/settings/StandInScreen';
import UnsentScreen from '../screens/settings/UnsentScreen';
import MissedTripScreen from '../screens/trips/MissedTripScreen';
import TripDetailScreen from '../screens/trips/TripDetailScreen';
import TripsScreen from '../screens/trips/TripsScreen';
import TimelineScreen from '../screens/zones/TimelineScreen';
import ZoneEditorScreen from '../screens/zones/ZoneEditorScreen';
import ZonesScreen from '../screens/zones/ZonesScreen';
import { stackOf } from './stackOf';

export const TABS = [
  {
    name: 'GarageTab',
    title: 'Garage',
    icon: 'garage-variant',
    stack: stackOf({
      Garage: GarageScreen,
      VehicleForm: VehicleFormScreen,
      VehicleDetail: VehicleDetailScreen,
      PairDevice: PairDeviceScreen,
      ScanResult: ScanResultScreen,
      Issue: IssueScreen,
      Alerts: AlertsScreen,
    }),
  },
  {
    name: 'TripsTab',
    title: 'Trips',
    icon: 'map-marker-path',
    stack: stackOf({
      Trips: TripsScreen,
      TripDetail: TripDetailScreen,
      MissedTrip: MissedTripScreen,
      LocationAccess: LocationAccessScreen,
    }),
  },
  {
    name: 'GroupsTab',
    title: 'Groups',
    icon: 'account-group',
    stack: stackOf({
      Groups: GroupsScreen,
      NewGroup: NewGroupScreen,
      Join: JoinScreen,
      GroupMap: GroupMapScreen,
      Members: MembersScreen,
      Invite: InviteScreen,
      Zones: ZonesScreen,
      ZoneEditor: ZoneEditorScreen,
      Timeline: TimelineScreen,
      OnMyWay: OnMyWayScreen,
      ExpectedArrivals: ExpectedArrivalsScreen,
      ExpectedArrivalForm: ExpectedArrivalFormScreen,
      LocationAccess: LocationAccessScreen,
    }),
  },
  { name: 'AskTab', title: 'Ask', icon: 'chat-question', stack: stackOf({ Ask: AskScreen }) },
  {
    name: 'SettingsTab',
    title: 'Settings',
    icon: 'cog',
    stack: stackOf({
      Settings: SettingsScreen,
      Profile: ProfileScreen,
      Notifications: NotificationsScreen,
      AlertDelivery: AlertDeliveryScreen,
      LocationAccess: LocationAccessScreen,
      Unsent: UnsentScreen,
      Privacy: PrivacyScreen,
      StandIn: StandInScreen,
    }),
  },
];
