import { View } from 'react-native';
import { styles } from '../styles/components/Panel.styles.js';
import { colors } from '../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function Panel({ title, style, children, ...props }) {
  return (
    <View style={[styles.panel, style]} {...props}>
      {title && (
        <AppText variant="panelTitle" level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function Badge({ label, icon, tone = 'gold' }) {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      {icon && <Icon name={icon} size={14} tone="ink" />}
      <AppText variant="figure" tone="ink">
        {label}
      </AppText>
    </View>
  );
}
