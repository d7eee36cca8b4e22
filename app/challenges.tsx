export { ChallengesScreen as default } from '@/screens/Challenges';
