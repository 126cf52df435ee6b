@import 'base.css';
@import 'controls.css';
@import 'content.css';
