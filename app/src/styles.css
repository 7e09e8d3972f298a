@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import './lib/theme/tokens.css';
@import './lib/theme/base.css';
@import './lib/theme/controls.css';
@import './lib/theme/parts.css';
@import './lib/theme/panes.css';
@import './lib/theme/frame.css';
