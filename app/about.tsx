import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Flex';
import { Notice } from '@/components/common/Notice';
import { InnerScreen } from '@/components/layout/InnerScreen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { DataCredit } from '@/components/products/DataCredit';
import { AboutHeader } from '@/components/profile/AboutHeader';
import { strings } from '@/constants/i18n';

export default function AboutRoute() {
  const { title, disclaimer, privacy, methods, sourcesTitle, sources } = strings.about;
  return (
    <InnerScreen title={title} parentHref="/profile">
      <ScrollContent>
        <AboutHeader />
        <Notice tone="accent" title={strings.common.disclaimer} message={disclaimer} />
        {[privacy, methods].map((section) => (
          <Card key={section.title} title={section.title}>
            {section.items.map((item) => (
              <Column key={item.title} gap="hair">
                <AppText variant="label" color="accentLight">
                  {item.title}
                </AppText>
                <AppText color="textSoft">{item.text}</AppText>
              </Column>
            ))}
          </Card>
        ))}
        <Card title={sourcesTitle}>
          <AppText color="textSoft">{sources}</AppText>
          <Column>
            <DataCredit source="basic" />
            <DataCredit source="online" />
          </Column>
        </Card>
      </ScrollContent>
    </InnerScreen>
  );
}
