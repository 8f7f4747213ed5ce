import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { reportError } from '../services/crashReports';
import { EmptyState } from './EmptyState';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  recover = () => {
    this.props.onRecover?.();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.screen}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          hint="Your saved artworks are safe."
          action={{ label: this.props.recoverLabel, onPress: this.recover }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
