<resources>
    <bool name="light_page">true</bool>
</resources>
