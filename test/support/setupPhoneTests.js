import '../../localization/i18n.js'
