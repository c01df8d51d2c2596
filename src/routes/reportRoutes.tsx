import { ArchivedReportScreen } from '../pages/archives/ArchivedReportScreen';
import { ArchivesScreen } from '../pages/archives/ArchivesScreen';
import { VisualsScreen } from '../pages/visuals/VisualsScreen';
import { RootStack } from './RootStack';

export const REPORT_ROUTES = (
  <>
    <RootStack.Screen name="Visuals" component={VisualsScreen} />
    <RootStack.Screen name="Archives" component={ArchivesScreen} />
    <RootStack.Screen name="ArchivedReport" component={ArchivedReportScreen} />
  </>
);
