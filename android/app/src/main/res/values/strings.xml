<resources>
    <string name="app_name">Poppyseed</string>
    <string name="blob_provider_authority" translatable="false">com.poppyseed.app.blobs</string>
</resources>
