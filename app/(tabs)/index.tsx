export { TimetableScreen as default } from '@/screens/Timetable';
