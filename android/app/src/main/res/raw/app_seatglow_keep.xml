<!-- Only JavaScript names this icon. Metro writes its own keep.xml, hence this file's name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
