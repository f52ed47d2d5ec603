<g>
  <first>
    <include part="ramekin" if-title="chutney|sambar|dosa|idli" main="{sauce +15}"/>
    <include part="ramekin" if-title="tomato dip" main="{puree}"/>
    <include part="ramekin" if-has="yogurt" main="#fbf3df"/>
    <include part="ramekin" if-food="peanut-butter|tahini" main="{paste}"/>
    <include part="ramekin" if-has="dark_sauce" main="#6b3518"/>
    <include part="ramekin" if-has="hot_sauce puree" main="{puree}"/>
    <include part="ramekin" if-has="syrup" main="{syrup}"/>
    <include part="ramekin" if-has="jam" main="{jam}"/>
    <scatter if-has="citrus" of="citrus" limit="1" count="2" scale="1.25" area="circle 0 0 42"/>
    <scatter of="herb leaf" limit="1" count="6" scale="1.5" max-extent="22" area="circle 0 0 36"/>
  </first>
</g>
