import 'virtual:fonts.css';
