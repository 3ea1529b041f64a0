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
import WarningLightScreen from '../screens/lights/WarningLightScreen';
import WarningLightsScreen from '../screens/lights/WarningLightsScreen';
import AlertDeliveryScreen from '../screens/settings/AlertDeliveryScreen';
import LocationAccessScreen from '../screens/settings/LocationAccessScreen';
import NotificationsScreen from '../screens/settings/NotificationsScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StandInScreen from '../screens/settings/StandInScreen';
import UnsentScreen from '../screens/settings/UnsentScreen';
import AppointmentsScreen from '../screens/shops/AppointmentsScreen';
import BookingScreen from '../screens/shops/BookingScreen';
import FindShopScreen from '../screens/shops/FindShopScreen';
import ContactFormScreen from '../screens/sos/ContactFormScreen';
import ContactsScreen from '../screens/sos/ContactsScreen';
import SosAlertScreen from '../screens/sos/SosAlertScreen';
import SosScreen from '../screens/sos/SosScreen';
import MissedTripScreen from '../screens/trips/MissedTripScreen';
import TripDetailScreen from '../screens/trips/TripDetailScreen';
import TripsScreen from '../screens/trips/TripsScreen';
import RecordFormScreen from '../screens/upkeep/RecordFormScreen';
import RecordsScreen from '../screens/upkeep/RecordsScreen';
import ReminderFormScreen from '../screens/upkeep/ReminderFormScreen';
import RemindersScreen from '../screens/upkeep/RemindersScreen';
import TimelineScreen from '../screens/zones/TimelineScreen';
import ZoneEditorScreen from '../screens/zones/ZoneEditorScreen';
import ZonesScreen from '../screens/zones/ZonesScreen';
import { stackOf } from './stackOf';

const LIGHTS = { WarningLights: WarningLightsScreen, WarningLight: WarningLightScreen };
const CONTACTS = { Contacts: ContactsScreen, ContactForm: ContactFormScreen };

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
      Reminders: RemindersScreen,
      ReminderForm: ReminderFormScreen,
      Records: RecordsScreen,
      RecordForm: RecordFormScreen,
      FindShop: FindShopScreen,
      Booking: BookingScreen,
      Appointments: AppointmentsScreen,
      LocationAccess: LocationAccessScreen,
      ...LIGHTS,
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
      Sos: SosScreen,
      SosAlert: SosAlertScreen,
      ...CONTACTS,
      LocationAccess: LocationAccessScreen,
    }),
  },
  {
    name: 'AskTab',
    title: 'Ask',
    icon: 'chat-question',
    stack: stackOf({ Ask: AskScreen, ...LIGHTS }),
  },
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
      ...CONTACTS,
    }),
  },
];
